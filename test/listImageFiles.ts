/** The sorted paths of the stored images. The private directory also holds the recovery copy. */
export function listImageFiles(services) {
  return [...services.files.privateFiles.keys()]
    .filter((path) => path.startsWith('images/'))
    .sort();
}
