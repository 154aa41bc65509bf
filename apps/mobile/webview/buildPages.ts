// Builds each `<page>/main.ts` in this directory into `generated/<page>.json`, which the app imports.
import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, 'generated');

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

function getEntryPath(pageName: string): string {
  return path.join(__dirname, pageName, 'main.ts');
}

/**
 * One non-ASCII character makes Hermes store the whole page as UTF-16, at twice the size. esbuild
 * escapes those in strings, but not those in regular expressions.
 */
function escapeNonAscii(script: string): string {
  return script.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function bundleScript(pageName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [getEntryPath(pageName)],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16', 'chrome90'],
    // MathJax imports its default font even when it is given another, which would add 1 MB.
    alias: { '#default-font': '@mathjax/mathjax-tex-font/mjs' },
  });
  return escapeNonAscii(outputFiles.map((file) => file.text).join(''));
}

function createHtml(script: string): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<style>
html, body { height: 100%; margin: 0; overflow: hidden; touch-action: none; }
body { -webkit-user-select: none; user-select: none; -webkit-tap-highlight-color: transparent; }
</style>
</head>
<body><script>${script}</script></body>
</html>`;
}

function buildPage(name: string): void {
  const html = createHtml(bundleScript(name));
  const contentHash = createHash('sha256').update(html).digest('hex');
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.json`),
    JSON.stringify({ name, contentHash, html }),
  );
  console.error(`Built the ${name} page: ${Math.round(html.length / 1000)} kB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
readdirSync(__dirname)
  .filter((name) => existsSync(getEntryPath(name)))
  .forEach(buildPage);
