/** A note's limit in `charsWithSpaces`. */
export const MAX_NOTE_CHARS = 500_000;
/** A note's limit in UTF-16 units, which also bounds line breaks and long emoji. */
export const MAX_NOTE_UNITS = 2_000_000;
export const MAX_TARGET = 100_000;
export const MAX_FOLDER_NAME_CHARS = 40;
export const MAX_TAG_NAME_CHARS = 30;
export const MAX_COLOR_LABEL_CHARS = 30;
/** The app limits names in characters; this bounds what those may weigh. */
export const MAX_NAME_UNITS = 640;
export const MAX_TAGS_PER_NOTE = 100;
export const MAX_ID_UNITS = 100;
/** How many of its latest save ids a note carries. */
export const LINEAGE_LENGTH = 32;
/** The end of the year 9999. */
export const MAX_TIME = 253_402_300_799_999;
