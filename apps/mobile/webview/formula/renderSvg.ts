import type { SceneFont } from '@app/core/scene/sceneNode';
import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import type { LiteDocument } from '@mathjax/src/js/adaptors/lite/Document.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { LiteText } from '@mathjax/src/js/adaptors/lite/Text.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/color/ColorConfiguration.js';
import '@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/newcommand/NewcommandConfiguration.js';
import type ParseOptions from '@mathjax/src/js/input/tex/ParseOptions.js';
import type TexError from '@mathjax/src/js/input/tex/TexError.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import { describeTexError } from './describeTexError';
import { FormulaError } from './FormulaError';
import { fitTablesToContent, setSystemFontForText } from './mathMlFilters';
import { adaptor, getFont } from './svgAttributes';

/** Returns the advance width of `text` in em. */
export type MeasureText = (text: string, font: SceneFont) => number;

/** Commands of other LaTeX packages that are common in pasted school formulas. */
const MACROS = {
  degree: '^{\\circ}',
  bm: '\\boldsymbol',
  N: '\\mathbb{N}',
  Z: '\\mathbb{Z}',
  Q: '\\mathbb{Q}',
  R: '\\mathbb{R}',
  C: '\\mathbb{C}',
};

/** The TeX font's own ratio of ex to em, at which system text has the formula's font size. */
const FONT_METRICS = { em: 16, ex: 16 * 0.442 };

// Tall enough for ideographs and accented capitals, which MathJax's default of 0.75 em cuts off.
const SYSTEM_TEXT_ASCENT_EM = 0.92;
const SYSTEM_TEXT_DESCENT_EM = 0.25;

/** Runs before MathJax's own filters, so that added nodes inherit their attributes. */
const FILTER_PRIORITY = -10;

const texFont = new MathJaxTexFont();

RegisterHTMLHandler(adaptor);

class SvgOutput extends SVG<LiteElement, LiteText, LiteDocument> {
  constructor(private readonly measureSystemText: MeasureText | undefined) {
    super({ fontData: texFont, fontCache: 'none' });
  }

  override measureTextNode(element: LiteElement): { w: number; h: number; d: number } {
    const width = this.measureSystemText
      ? this.measureSystemText(adaptor.textContent(element), getFont(element) ?? 'serif')
      : super.measureTextNode(element).w;
    return { w: width, h: SYSTEM_TEXT_ASCENT_EM, d: SYSTEM_TEXT_DESCENT_EM };
  }
}

function applyMathMlFilters({ data }: { readonly data: ParseOptions }): void {
  fitTablesToContent(data.root);
  setSystemFontForText(data.root);
}

function createTexInput(): TeX<LiteElement, LiteText, LiteDocument> {
  return new TeX<LiteElement, LiteText, LiteDocument>({
    packages: ['base', 'ams', 'boldsymbol', 'color', 'cancel', 'configmacros', 'newcommand'],
    macros: MACROS,
    postFilters: [[applyMathMlFilters, FILTER_PRIORITY]],
    formatError: (_texInput: unknown, error: TexError) => {
      throw new FormulaError(describeTexError(error));
    },
  });
}

/** Returns MathJax's `<svg>` element for `latex` in display mode, or throws a FormulaError. */
export function renderSvg(latex: string, measureText: MeasureText | undefined): LiteElement {
  // A new document keeps one formula's \newcommand or \definecolor out of the next.
  const mathDocument = mathjax.document('', {
    InputJax: createTexInput(),
    OutputJax: new SvgOutput(measureText),
  });
  const container = mathDocument.convert(latex, { display: true, ...FONT_METRICS }) as LiteElement;
  return adaptor.firstChild(container) as LiteElement;
}
