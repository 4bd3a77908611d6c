/** The version of every stored entry. A change to a stored shape raises it and migrates older entries here. */
const FORMAT_VERSION = 1;

export function serializeEntry(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/**
 * @param {string | null} text
 * @returns {{data: unknown, isNewerVersion: boolean}} `data` is null unless `text` is a current entry.
 */
export function parseEntry(text) {
  try {
    const { version, data } = JSON.parse(text) ?? {};
    return {
      data: version === FORMAT_VERSION ? data : null,
      isNewerVersion: version > FORMAT_VERSION,
    };
  } catch {
    return { data: null, isNewerVersion: false };
  }
}
