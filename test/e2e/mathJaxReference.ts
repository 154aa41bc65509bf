import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/color/ColorConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

/** Returns MathJax's unmodified SVG and style sheet. It shares no code with the app's converter. */
export function renderMathJaxHtml(latex: string, fontSize: number) {
  const output = new SVG({ fontData: MathJaxTexFont });
  const mathDocument = mathjax.document('', {
    InputJax: new TeX({ packages: ['base', 'ams', 'color', 'cancel'] }),
    OutputJax: output,
  });
  const xHeightEm = output.font.params.x_height;
  const formulaHtml = adaptor
    .outerHTML(mathDocument.convert(latex, { display: true, em: 16, ex: 16 * xHeightEm }))
    // The size of a CSS ex depends on the machine's fonts.
    .replace(/"([\d.]+)ex"/g, (_match, length) => `"${length * xHeightEm * fontSize}"`);
  return adaptor.outerHTML(mathDocument.outputJax.styleSheet(mathDocument)) + formulaHtml;
}
