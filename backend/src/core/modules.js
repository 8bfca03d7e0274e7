import { readdir } from 'node:fs/promises';

/** Imports the files below a folder, in the order of their names. This is how a feature plugs in. */
export async function importFolder(folder, pattern = /\.js$/) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => pattern.test(name));
  return Promise.all(names.sort().map((name) => import(new URL(name, folder))));
}

/** The entries of all the arrays that a folder's files export by default. */
export const collectFolder = async (folder) => (await importFolder(folder)).flatMap((file) => file.default);
