const globals = require('globals');

/** The browser globals that the app uses and a phone has too. None of them reaches the network. */
const PHONE_GLOBALS = [
  'cancelAnimationFrame',
  'clearTimeout',
  'Intl',
  'requestAnimationFrame',
  'setTimeout',
  'TextDecoder',
  'TextEncoder',
];

const HERMES_MESSAGE = 'Hermes lacks it on at least one platform.';

/** Rejects what works in Jest and in the preview, and fails on a phone. */
module.exports = {
  'no-restricted-globals': [
    'error',
    ...Object.keys(globals.browser)
      .filter((name) => !PHONE_GLOBALS.includes(name))
      .map((name) => ({ name, message: 'It is not in PHONE_GLOBALS. Use a service.' })),
  ],
  'no-restricted-properties': [
    'error',
    {
      object: 'Intl',
      allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
      message: HERMES_MESSAGE,
    },
    { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
    { property: 'formatToParts', message: HERMES_MESSAGE },
    { property: 'toSorted', message: HERMES_MESSAGE },
    { object: 'Date', property: 'parse', message: 'Hermes parses fewer formats. Use luxon.' },
    { property: 'localeCompare', message: 'It builds a collator per call. Use compareByName.' },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the regex flag v.' },
    {
      selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
      message: 'The preview passes stand-ins to Services instead.',
    },
  ],
};
