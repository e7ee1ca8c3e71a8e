/** A device on which nothing is stored, and nothing stays. */
export default {
  getItem: async (): Promise<null> => null,
  getAllKeys: async (): Promise<string[]> => [],
  multiGet: async (): Promise<[]> => [],
  setItem: async (): Promise<void> => {},
  multiRemove: async (): Promise<void> => {},
};
