/** The iOS share extension passes a link or a text as a file of this name. */
export const SHARED_TEXT_FILE_NAME = 'spolia-shared-text.txt';
