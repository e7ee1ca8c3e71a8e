/** React Native's form data takes a file by its address, in place of a blob. */
export async function photoPart(uri: string): Promise<Blob> {
  return { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob;
}
