// What Node has and a phone's engine lacks. Code that reaches for one fails here as it would there.
for (const name of ['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat']) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(globalThis, 'crypto');
