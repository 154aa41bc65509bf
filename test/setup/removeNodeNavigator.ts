// React Native's preset defines `window`, and Node 21 and later define a `navigator` that has no
// `appVersion`. MathJax treats that pair as a browser and throws on import.
Reflect.deleteProperty(globalThis, 'navigator');
