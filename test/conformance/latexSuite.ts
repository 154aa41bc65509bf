import { formulaLayoutSchema } from '@app/core/scene/formulaLayout';
import { convertLatex } from '@app/mobile/webview/formula/convertLatex';

export function checkLatexCase({ latex }: { readonly latex: string }): string | undefined {
  // The app validates each layout with this schema, which rejects non-finite numbers.
  const layout = formulaLayoutSchema.parse(convertLatex(latex));
  if (layout.kind === 'failure') return layout.cause;

  const { width, height, paths, textRuns } = layout;
  if (paths.length + textRuns.length === 0) return 'the layout has no paths or text runs';
  if (paths.some(({ pathData }) => /NaN|Infinity/.test(pathData))) {
    return 'a path has a non-finite coordinate';
  }
  return width > 0 && height > 0 ? undefined : `the bounds are empty: ${width} by ${height}`;
}
