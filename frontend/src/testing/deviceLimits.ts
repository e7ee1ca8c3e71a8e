import AsyncStorage from "@react-native-async-storage/async-storage";

const multiSet = jest.mocked(AsyncStorage.multiSet);
const unlimited = multiSet.getMockImplementation()!;

afterEach(() => void multiSet.mockImplementation(unlimited));

/** Everything in the device's storage, by its full key. */
export function storedOnDevice(): Record<string, string> {
  return Reflect.get(AsyncStorage, "__INTERNAL_MOCK_STORAGE__");
}

export function storedSize(rows = storedOnDevice()): number {
  return Object.entries(rows).reduce((sum, [key, value]) => sum + key.length + value.length, 0);
}

/** Until the test ends, a write that would pass this many characters fails. */
export function limitStorage(characters: number): void {
  multiSet.mockImplementation(async (rows) => {
    if (storedSize({ ...storedOnDevice(), ...Object.fromEntries(rows) }) > characters)
      throw new Error("Full");
    await unlimited(rows);
  });
}
