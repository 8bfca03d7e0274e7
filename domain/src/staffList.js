export const STAFF_LIST_LIMITS = { rows: 200_000, bytes: 64 * 2 ** 20 };
export const HEADER_WITHIN_ROWS = 50;

/** What a file without a byte-order mark can be read as. No guess is made: a wrong one would garble names unseen. */
export const STAFF_LIST_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1254',
  'windows-1251',
  'windows-1256',
  'macintosh',
  'utf-16le',
];

/** A heading without its case, spaces and punctuation: "E-Mail " gives "email". */
export const headingKey = (cell) => cell.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** The field that each heading fills. */
export const STAFF_LIST_HEADINGS = {
  email: 'email',
  emailaddress: 'email',
  name: 'displayName',
  displayname: 'displayName',
  fullname: 'displayName',
  role: 'role',
  groups: 'groups',
  group: 'groups',
  language: 'language',
};
