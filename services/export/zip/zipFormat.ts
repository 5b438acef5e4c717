/** Record layouts from PKWARE's APPNOTE. Every number is little-endian. */

export const LOCAL_HEADER = {signature: 0x04034b50, length: 30};
export const CENTRAL_HEADER = {signature: 0x02014b50, length: 46};
export const END_RECORD = {signature: 0x06054b50, length: 22};
export const ZIP64_LOCATOR = {signature: 0x07064b50, length: 20};
export const ZIP64_END_RECORD = {signature: 0x06064b50, length: 56};

export const METHOD_STORED = 0;
export const METHOD_DEFLATED = 8;
export const FLAG_ENCRYPTED = 0x0001;
export const FLAG_UTF8_NAME = 0x0800;
export const DOS_EPOCH_YEAR = 1980;

export const ZIP_MIME_TYPE = 'application/zip';
