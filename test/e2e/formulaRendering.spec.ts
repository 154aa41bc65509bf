import { ORIGIN } from '@app/core/math/vector';
import { buildFormulaNode, getFormulaSize } from '@app/core/scene/formulaNode';
import { LIGHT_SCENE_THEME } from '@app/core/scene/sceneTheme';
import { serializeSvg } from '@app/core/scene/serializeSvg';
import { convertLatex } from '@app/mobile/webview/formula/convertLatex';
import { typesetResponseSchema } from '@app/mobile/webview/formula/messages';
import formulaPage from '@app/mobile/webview/generated/formula.json';
import { expect, test, type Page } from '@playwright/test';
import { renderMathJaxHtml } from './mathJaxReference';
import { findInk, getUnmatchedInkFraction } from './inkComparison';

const FONT_SIZE = 64;

test.use({ viewport: { width: 1000, height: 700 }, isMobile: false });

/** The page's latest message is in the global `lastMessage`. */
async function loadFormulaPage(page: Page) {
  const bridgeScript =
    '<script>ReactNativeWebView = { postMessage: (text) => (lastMessage = text) }</script>';
  await page.setContent(formulaPage.html.replace('</head>', `${bridgeScript}</head>`));
}

function renderFlattenedSvg(latex: string) {
  const layout = convertLatex(latex);
  const theme = LIGHT_SCENE_THEME;
  const node = buildFormulaNode({
    id: 'formula',
    latex,
    layout,
    topLeft: ORIGIN,
    fontSize: FONT_SIZE,
    color: '#000000',
    theme,
  });
  return serializeSvg({
    ...getFormulaSize(latex, layout, FONT_SIZE),
    backgroundColor: theme.background,
    layers: [{ id: 'layer', nodes: [node] }],
  });
}

async function captureInk(page: Page, html: string) {
  await page.setContent(`<body style="margin: 40px">${html}</body>`);
  return findInk(await page.screenshot());
}

const FORMULAS = {
  'tall brackets': String.raw`\left(\left[\left\{\left\|\sqrt{\begin{matrix}a\\b\\c\\d\\e\end{matrix}}\right\|\right\}\right]\right)`,
  'a matrix with rules': String.raw`\begin{array}{|c|c:c|}\hline 1&2&3\\\hline a&b&c\\\hdashline x&y&z\\\hdashline\end{array}`,
  'long arrows': String.raw`\overrightarrow{ABCD}\xrightarrow[\text{below}]{\text{a long label}}\overleftrightarrow{PQRS}`,
  'horizontal braces': String.raw`\overbrace{a+b+c}^{n}+\underbrace{x+y+z}_{m}`,
  colours: String.raw`\textcolor{red}{\frac{a}{\textcolor{blue}{b}}}+\fcolorbox{green}{yellow}{box}\color{purple}\overline{xy}`,
  'overlapping shapes': String.raw`\cancelto{0}{x+y}\xcancel{abc}\boxed{\pmb{z}}\not\equiv\rlap{\rule[0.2em]{2em}{0.2em}}WM`,
};

for (const [description, latex] of Object.entries(FORMULAS)) {
  test(`flattened output matches MathJax's own pixels for ${description}`, async ({ page }) => {
    const expected = await captureInk(page, renderMathJaxHtml(latex, FONT_SIZE));

    const actual = await captureInk(page, renderFlattenedSvg(latex));

    expect(getUnmatchedInkFraction(expected, actual)).toBeLessThan(0.002);
    expect(getUnmatchedInkFraction(actual, expected)).toBeLessThan(0.002);
  });
}

test('the page answers a message on document, where Android dispatches it', async ({ page }) => {
  await loadFormulaPage(page);

  await page.evaluate(() =>
    document.dispatchEvent(new MessageEvent('message', { data: '{"latex":"x"}' })),
  );

  const response = typesetResponseSchema.parse(JSON.parse(await page.evaluate('lastMessage')));
  expect(response.layout.kind).toBe('typeset');
});

test('the page cannot make network requests', async ({ page, baseURL }) => {
  await page.route('**', (route) => route.fulfill({ body: 'reachable' }));
  await loadFormulaPage(page);

  const pendingResponse = page.evaluate((url) => fetch(url, { mode: 'no-cors' }), `${baseURL}/`);

  await expect(pendingResponse).rejects.toThrow('Failed to fetch');
});
