/** The APIs that exist on a phone, read from Hermes's lib/VM/JSLib and React Native's Libraries/Core at these versions. */
export const RUNTIME_VERSIONS = {
  'hermes-compiler': '250829098.0.17',
  'react-native': '0.86.3',
};

function parseNames(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

const HERMES_GLOBALS = `AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function HermesInternal Infinity Int16Array Int32Array Int8Array Intl JSON Map
  Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError
  TextEncoder TypeError URIError Uint16Array Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet arguments
  atob btoa decodeURI decodeURIComponent encodeURI encodeURIComponent escape eval globalThis isFinite isNaN parseFloat
  parseInt undefined unescape`;

const REACT_NATIVE_GLOBALS = `AbortController AbortSignal Blob CharacterData CustomEvent DOMRect DOMRectList
  DOMRectReadOnly Document Element ErrorUtils Event EventTarget File FileReader FormData HTMLCollection HTMLElement
  Headers Node NodeList Request Response Text URL URLSearchParams WebSocket XMLHttpRequest __DEV__ __d __r alert
  cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval clearTimeout console fetch global navigator
  performance process queueMicrotask requestAnimationFrame requestIdleCallback self setImmediate setInterval setTimeout
  window`;

export const AVAILABLE_GLOBALS = parseNames(
  `${HERMES_GLOBALS} ${REACT_NATIVE_GLOBALS}`,
);

export const FUNCTION_MEMBERS = parseNames(
  'apply bind call hasOwnProperty length name prototype toString',
);

/** The static members of each global that lacks some standard ones. */
export const AVAILABLE_STATIC_MEMBERS = new Map(
  Object.entries({
    AbortSignal: '',
    Array: 'from isArray of',
    ArrayBuffer: 'isView',
    Intl: 'Collator DateTimeFormat NumberFormat getCanonicalLocales',
    JSON: 'parse stringify',
    Map: '',
    Math: `E LN10 LN2 LOG10E LOG2E PI SQRT1_2 SQRT2 abs acos acosh asin asinh atan atan2 atanh cbrt ceil clz32 cos cosh
      exp expm1 floor fround hypot imul log log10 log1p log2 max min pow random round sign sin sinh sqrt tan tanh trunc`,
    Object: `assign create defineProperties defineProperty entries freeze fromEntries getOwnPropertyDescriptor
      getOwnPropertyDescriptors getOwnPropertyNames getOwnPropertySymbols getPrototypeOf hasOwn is isExtensible isFrozen
      isSealed keys preventExtensions seal setPrototypeOf values`,
    Promise: 'all allSettled any race reject resolve try withResolvers',
    RegExp:
      '$1 $2 $3 $4 $5 $6 $7 $8 $9 input lastMatch lastParen leftContext rightContext',
    Response: 'error redirect',
    Symbol: `asyncIterator for hasInstance isConcatSpreadable iterator keyFor match matchAll replace search split
      toPrimitive toStringTag`,
    URL: 'createObjectURL revokeObjectURL',
    Uint8Array: 'BYTES_PER_ELEMENT from of',
    navigator: 'product',
    process: 'env',
  }).map(([name, members]) => [name, parseNames(members)]),
);

/** Standard instance methods that are missing. A receiver's type is unknown, so these match by name. */
export const MISSING_METHODS =
  parseNames(`formatRange formatRangeToParts formatToParts getFloat16 getOrInsert
  getOrInsertComputed getReader getSetCookie pipeThrough pipeTo setFloat16 setFromBase64 setFromHex throwIfAborted
  toBase64 toSorted toTemporalInstant transferToFixedLength`);

export const ITERATOR_FACTORIES = parseNames('entries keys values');

/** Missing on iterators, although arrays have most of them. */
export const ITERATOR_HELPERS = parseNames(
  'drop every filter find flatMap forEach map reduce some take toArray',
);

/** Options of Intl.NumberFormat and Intl.DateTimeFormat that one of the two platforms ignores. */
export const MISSING_INTL_OPTIONS = parseNames(
  'compactDisplay dayPeriod formatMatcher fractionalSecondDigits notation numberingSystem signDisplay',
);
