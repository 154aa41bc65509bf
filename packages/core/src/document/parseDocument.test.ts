import { EMPTY_BODIES } from './documentBody';
import { parseDocument } from './parseDocument';
import { serializeDocument } from './serializeDocument';

test.each([{ scaleX: 1e-306 }, { centerY: -1e308 }, { centerX: NaN }])(
  'a graph whose view has %o opens with the default view',
  (viewFields) => {
    const { graph } = EMPTY_BODIES;
    const bodyText = serializeDocument({ ...graph, view: { ...graph.view, ...viewFields } });

    expect(parseDocument(bodyText)).toEqual({ ok: true, value: graph });
  },
);
