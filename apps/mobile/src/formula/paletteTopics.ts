export interface PaletteSymbol {
  /** Read by screen readers. */
  readonly name: string;
  /** The LaTeX to insert, with `#` at each argument. */
  readonly template: string;
  /** The LaTeX on the key, where the template with empty arguments would be unclear. */
  readonly example?: string;
}

export interface PaletteTopic {
  readonly name: string;
  readonly minKeyWidth: number;
  readonly symbols: readonly PaletteSymbol[];
}

export const BASIC_TOPIC: PaletteTopic = {
  name: 'Basic',
  minKeyWidth: 44,
  symbols: [
    { name: 'Fraction', template: '\\frac{#}{#}' },
    { name: 'Power', template: '^{#}', example: 'x^{n}' },
    { name: 'Subscript', template: '_{#}', example: 'x_{n}' },
    { name: 'Square root', template: '\\sqrt{#}' },
    { name: 'Brackets', template: '\\left({#}\\right)' },
    { name: 'Equals', template: '=' },
    { name: 'Plus', template: '+' },
    { name: 'Minus', template: '-' },
    { name: 'Times', template: '\\times' },
    { name: 'Divide', template: '\\div' },
    { name: 'Plus or minus', template: '\\pm' },
    { name: 'Dot', template: '\\cdot' },
    { name: 'Squared', template: '^{2}', example: 'x^{2}' },
    { name: 'Nth root', template: '\\sqrt[#]{#}' },
    { name: 'Absolute value', template: '\\left|{#}\\right|' },
    { name: 'Square brackets', template: '\\left[{#}\\right]' },
    { name: 'Braces', template: '\\left\\{{#}\\right\\}' },
    { name: 'Pi', template: '\\pi' },
    { name: 'Sine', template: '\\sin' },
    { name: 'Cosine', template: '\\cos' },
    { name: 'Tangent', template: '\\tan' },
    { name: 'Natural logarithm', template: '\\ln' },
    { name: 'Logarithm to a base', template: '\\log_{#}' },
    { name: 'Per cent', template: '\\%' },
    { name: 'Words', template: '\\text{#}', example: '\\text{abc}' },
    { name: 'Space', template: '\\quad', example: '\\sqcup' },
    { name: 'New line', template: '\\\\', example: '\\hookleftarrow' },
    { name: 'Box', template: '\\boxed{#}', example: '\\boxed{x}' },
    { name: 'Cross out', template: '\\cancel{#}', example: '\\cancel{x}' },
    { name: 'Colour', template: '\\textcolor{red}{#}', example: '\\textcolor{red}{\\blacksquare}' },
  ],
};

const GREEK_TOPIC: PaletteTopic = {
  name: 'Greek',
  minKeyWidth: 44,
  symbols: [
    { name: 'Alpha', template: '\\alpha' },
    { name: 'Beta', template: '\\beta' },
    { name: 'Gamma', template: '\\gamma' },
    { name: 'Delta', template: '\\delta' },
    { name: 'Epsilon', template: '\\varepsilon' },
    { name: 'Zeta', template: '\\zeta' },
    { name: 'Eta', template: '\\eta' },
    { name: 'Theta', template: '\\theta' },
    { name: 'Iota', template: '\\iota' },
    { name: 'Kappa', template: '\\kappa' },
    { name: 'Lambda', template: '\\lambda' },
    { name: 'Mu', template: '\\mu' },
    { name: 'Nu', template: '\\nu' },
    { name: 'Xi', template: '\\xi' },
    { name: 'Pi', template: '\\pi' },
    { name: 'Rho', template: '\\rho' },
    { name: 'Sigma', template: '\\sigma' },
    { name: 'Tau', template: '\\tau' },
    { name: 'Upsilon', template: '\\upsilon' },
    { name: 'Phi', template: '\\varphi' },
    { name: 'Chi', template: '\\chi' },
    { name: 'Psi', template: '\\psi' },
    { name: 'Omega', template: '\\omega' },
    { name: 'Capital gamma', template: '\\Gamma' },
    { name: 'Capital delta', template: '\\Delta' },
    { name: 'Capital theta', template: '\\Theta' },
    { name: 'Capital lambda', template: '\\Lambda' },
    { name: 'Capital xi', template: '\\Xi' },
    { name: 'Capital pi', template: '\\Pi' },
    { name: 'Capital sigma', template: '\\Sigma' },
    { name: 'Capital phi', template: '\\Phi' },
    { name: 'Capital psi', template: '\\Psi' },
    { name: 'Capital omega', template: '\\Omega' },
  ],
};

const RELATIONS_TOPIC: PaletteTopic = {
  name: 'Relations',
  minKeyWidth: 44,
  symbols: [
    { name: 'Not equal to', template: '\\ne' },
    { name: 'Less than', template: '<' },
    { name: 'Greater than', template: '>' },
    { name: 'Less than or equal to', template: '\\le' },
    { name: 'Greater than or equal to', template: '\\ge' },
    { name: 'Approximately equal to', template: '\\approx' },
    { name: 'Identical to', template: '\\equiv' },
    { name: 'Proportional to', template: '\\propto' },
    { name: 'Implies', template: '\\Rightarrow' },
    { name: 'If and only if', template: '\\Leftrightarrow' },
    { name: 'Therefore', template: '\\therefore' },
    { name: 'Because', template: '\\because' },
    { name: 'Element of', template: '\\in' },
    { name: 'Not an element of', template: '\\notin' },
    { name: 'Proper subset of', template: '\\subset' },
    { name: 'Subset of', template: '\\subseteq' },
    { name: 'Union', template: '\\cup' },
    { name: 'Intersection', template: '\\cap' },
    { name: 'Empty set', template: '\\varnothing' },
    { name: 'For all', template: '\\forall' },
    { name: 'There exists', template: '\\exists' },
    { name: 'Natural numbers', template: '\\mathbb{N}' },
    { name: 'Integers', template: '\\mathbb{Z}' },
    { name: 'Real numbers', template: '\\mathbb{R}' },
  ],
};

const CALCULUS_TOPIC: PaletteTopic = {
  name: 'Calculus',
  minKeyWidth: 64,
  symbols: [
    { name: 'Derivative', template: '\\frac{d{#}}{dx}' },
    { name: 'Second derivative', template: '\\frac{d^{2}{#}}{dx^{2}}' },
    { name: 'Partial derivative', template: '\\frac{\\partial{#}}{\\partial{#}}' },
    { name: 'Prime', template: "'", example: "f'" },
    { name: 'Time derivative', template: '\\dot{#}' },
    { name: 'Integral', template: '\\int{#}\\,dx' },
    { name: 'Definite integral', template: '\\int_{#}^{#}{#}\\,dx', example: '\\int_{a}^{b}' },
    { name: 'Double integral', template: '\\iint' },
    { name: 'Closed integral', template: '\\oint' },
    { name: 'Limit', template: '\\lim_{{#}\\to{#}}', example: '\\lim_{x\\to a}' },
    { name: 'Sum', template: '\\sum_{#}^{#}' },
    { name: 'Product', template: '\\prod_{#}^{#}' },
    { name: 'Evaluate between limits', template: '\\Big[{#}\\Big]_{#}^{#}' },
    { name: 'Infinity', template: '\\infty' },
    { name: 'Tends to', template: '\\to' },
    { name: 'Nabla', template: '\\nabla' },
    { name: 'Exponential', template: 'e^{#}' },
  ],
};

const GEOMETRY_TOPIC: PaletteTopic = {
  name: 'Geometry and vectors',
  minKeyWidth: 44,
  symbols: [
    { name: 'Angle', template: '\\angle' },
    { name: 'Degrees', template: '^{\\circ}', example: '90^{\\circ}' },
    { name: 'Triangle', template: '\\triangle' },
    { name: 'Circle', template: '\\odot' },
    { name: 'Parallel to', template: '\\parallel' },
    { name: 'Perpendicular to', template: '\\perp' },
    { name: 'Congruent to', template: '\\cong' },
    { name: 'Similar to', template: '\\sim' },
    { name: 'Segment', template: '\\overline{#}', example: '\\overline{AB}' },
    { name: 'Arc', template: '\\overset{\\frown}{#}', example: '\\overset{\\frown}{AB}' },
    {
      name: 'Vector between points',
      template: '\\overrightarrow{#}',
      example: '\\overrightarrow{AB}',
    },
    { name: 'Vector', template: '\\vec{#}', example: '\\vec{a}' },
    { name: 'Bold vector', template: '\\mathbf{#}', example: '\\mathbf{a}' },
    { name: 'Unit vector', template: '\\hat{#}', example: '\\hat{n}' },
    { name: 'Magnitude', template: '\\left\\|{#}\\right\\|' },
    { name: 'Dot product', template: '\\cdot' },
    { name: 'Cross product', template: '\\times' },
    { name: 'Column vector', template: '\\begin{pmatrix} {#} \\\\ {#} \\end{pmatrix}' },
  ],
};

const MATRICES_TOPIC: PaletteTopic = {
  name: 'Matrices',
  minKeyWidth: 88,
  symbols: [
    { name: '2 by 2 matrix', template: '\\begin{pmatrix} {#} & {#} \\\\ {#} & {#} \\end{pmatrix}' },
    {
      name: '3 by 3 matrix',
      template:
        '\\begin{pmatrix} {#} & {#} & {#} \\\\ {#} & {#} & {#} \\\\ {#} & {#} & {#} \\end{pmatrix}',
    },
    {
      name: 'Matrix in square brackets',
      template: '\\begin{bmatrix} {#} & {#} \\\\ {#} & {#} \\end{bmatrix}',
    },
    { name: 'Determinant', template: '\\begin{vmatrix} {#} & {#} \\\\ {#} & {#} \\end{vmatrix}' },
    {
      name: 'Augmented matrix',
      template:
        '\\left[\\begin{array}{cc|c} {#} & {#} & {#} \\\\ {#} & {#} & {#} \\end{array}\\right]',
    },
    { name: 'Simultaneous equations', template: '\\begin{cases} {#} \\\\ {#} \\end{cases}' },
    {
      name: 'Cases',
      template: '\\begin{cases} {#} & \\text{if } {#} \\\\ {#} & \\text{if } {#} \\end{cases}',
    },
    { name: 'Aligned working', template: '\\begin{aligned} {#} &= {#} \\\\ &= {#} \\end{aligned}' },
    { name: 'New column', template: '&', example: '\\&' },
    { name: 'New row', template: '\\\\', example: '\\hookleftarrow' },
    { name: 'Transpose', template: '^{\\mathsf{T}}', example: 'A^{\\mathsf{T}}' },
    { name: 'Inverse', template: '^{-1}', example: 'A^{-1}' },
    { name: 'Horizontal dots', template: '\\cdots' },
    { name: 'Vertical dots', template: '\\vdots' },
    { name: 'Diagonal dots', template: '\\ddots' },
  ],
};

const COMMON_FORMULAS_TOPIC: PaletteTopic = {
  name: 'Common formulas',
  minKeyWidth: 140,
  symbols: [
    { name: 'Quadratic formula', template: 'x=\\frac{-b\\pm\\sqrt{b^{2}-4ac}}{2a}' },
    { name: 'Pythagoras’ theorem', template: 'a^{2}+b^{2}=c^{2}' },
    { name: 'Area of a circle', template: 'A=\\pi r^{2}' },
    { name: 'Volume of a sphere', template: 'V=\\frac{4}{3}\\pi r^{3}' },
    { name: 'Sine rule', template: '\\frac{a}{\\sin A}=\\frac{b}{\\sin B}=\\frac{c}{\\sin C}' },
    { name: 'Cosine rule', template: 'c^{2}=a^{2}+b^{2}-2ab\\cos C' },
    { name: 'Pythagorean identity', template: '\\sin^{2}\\theta+\\cos^{2}\\theta=1' },
    { name: 'Geometric series', template: 'S_{n}=\\frac{a(1-r^{n})}{1-r}' },
    { name: 'Binomial theorem', template: '(a+b)^{n}=\\sum_{k=0}^{n}\\binom{n}{k}a^{n-k}b^{k}' },
    {
      name: 'Definition of the derivative',
      template: "f'(x)=\\lim_{h\\to0}\\frac{f(x+h)-f(x)}{h}",
    },
    { name: 'Integration by parts', template: '\\int u\\,dv=uv-\\int v\\,du' },
    { name: 'Euler’s formula', template: 'e^{i\\theta}=\\cos\\theta+i\\sin\\theta' },
    { name: 'Newton’s second law', template: '\\vec{F}=m\\vec{a}' },
    { name: 'Constant acceleration', template: 's=ut+\\frac{1}{2}at^{2}' },
    { name: 'Kinetic energy', template: 'E_{k}=\\frac{1}{2}mv^{2}' },
    { name: 'Law of gravitation', template: 'F=G\\frac{m_{1}m_{2}}{r^{2}}' },
  ],
};

export const PALETTE_TOPICS: readonly PaletteTopic[] = [
  BASIC_TOPIC,
  GREEK_TOPIC,
  RELATIONS_TOPIC,
  CALCULUS_TOPIC,
  GEOMETRY_TOPIC,
  MATRICES_TOPIC,
  COMMON_FORMULAS_TOPIC,
];
