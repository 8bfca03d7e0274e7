import { pageQuery, searchText } from '#domain/schemas/common.js';
import { folderName } from '#domain/schemas/documents.js';
import { attachment } from './files.js';
import { integer, item, record, string, time } from './shapes.js';

export const documentsQuery = pageQuery({ q: searchText(), folder: folderName() });

export const document = item({
  folder: string,
  title: string,
  fileUrl: string,
  file: attachment,
  updatedAt: time,
});

export const folder = record({ name: string, count: integer });
