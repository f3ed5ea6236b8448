// @ts-check
// Plain JavaScript, because Expo and Metro load their configuration's imports without compiling.

/** @returns {URL | null} `PUBLIC_URL`, or null unless it is an https origin. */
function readPublicUrl() {
  const value = process.env.PUBLIC_URL ?? '';
  if (!URL.canParse(value)) return null;
  const url = new URL(value);
  return url.href === `https://${url.host}/` ? url : null;
}

/**
 * A phone app cannot discover its server, and release builds refuse plain HTTP.
 * @returns {void}
 */
function assertPublicUrl() {
  if (readPublicUrl()) return;
  throw new Error(
    'A phone build requires PUBLIC_URL to be an https origin without a path, such as ' +
      'https://example.org. Set it in .env or in the environment.',
  );
}

module.exports = { assertPublicUrl, readPublicUrl };
