/** Hands a downloaded file to the user, as a browser download. */
export async function saveFile({ bytes, name, type }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** In a browser the app keeps no files of its own. */
export async function eraseFiles() {}
