import type { SceneFont } from '@app/core/scene/sceneNode';
import { connectToApp, sendToApp } from '../appBridge';
import { convertLatex } from './convertLatex';
import type { TypesetRequest, TypesetResponse } from './messages';

const MEASUREMENT_FONT_SIZE = 100;

const CSS_FONTS: Record<SceneFont, string> = {
  sans: `${MEASUREMENT_FONT_SIZE}px -apple-system, sans-serif`,
  sansBold: `bold ${MEASUREMENT_FONT_SIZE}px -apple-system, sans-serif`,
  serif: `${MEASUREMENT_FONT_SIZE}px serif`,
  serifItalic: `italic ${MEASUREMENT_FONT_SIZE}px serif`,
};

/** The WebView has the same system fonts as the native views that draw the text. */
function measureText(text: string, font: SceneFont): number {
  const context = document.createElement('canvas').getContext('2d');
  if (context === null) throw new Error('getContext("2d") returned null');

  context.font = CSS_FONTS[font];
  return context.measureText(text).width / MEASUREMENT_FONT_SIZE;
}

connectToApp<TypesetRequest>(({ latex }) => {
  sendToApp<TypesetResponse>({ latex, layout: convertLatex(latex, measureText) });
});
