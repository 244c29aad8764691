/** Returns `value` without a trailing slash, or null when it is unset or blank. */
function parseReadingUrl(value = '') {
  if (value.trim() === '') return null;

  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:' || url.href !== url.origin + url.pathname) {
    throw new Error(
      'READING_URL must be an https:// URL without credentials, a query or a fragment, ' +
        'such as https://reading.example.com.',
    );
  }
  return url.href.replace(/\/+$/, '');
}

/** A Babel plugin that replaces `process.env.READING_URL` with its validated value. */
module.exports = function inlineReadingUrl({ types }) {
  return {
    name: 'inline-reading-url',
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('process.env.READING_URL')) {
          path.replaceWith(types.valueToNode(parseReadingUrl(process.env.READING_URL)));
        }
      },
    },
  };
};
