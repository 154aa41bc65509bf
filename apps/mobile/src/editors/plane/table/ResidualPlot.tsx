import type { Fit } from '@app/core/graph/regression/fitPoints';
import {
  buildResidualPlotNodes,
  formatResidual,
  getMaxResidual,
} from '@app/core/graph/table/residualPlot';
import type { Point } from '@app/core/math/vector';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SceneLayerView } from '../../../canvas/SceneView';
import { RADII } from '../../../theme/theme';
import { createThemedStyles, useTheme } from '../../../theme/useTheme';
import { AppText } from '../../../ui/AppText';

const PLOT_HEIGHT = 72;

interface ResidualPlotProps {
  readonly fit: Fit;
  readonly points: readonly Point[];
}

export function ResidualPlot({ fit, points }: ResidualPlotProps): ReactElement {
  const styles = useStyles();
  const { scene } = useTheme();
  const [width, setWidth] = useState(0);
  const size = { width, height: PLOT_HEIGHT };
  return (
    <>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <SceneLayerView nodes={buildResidualPlotNodes(fit, points, size, scene)} {...size} />
        )}
      </View>
      <AppText variant="caption" color="secondaryText">
        {`Residuals against x, all within ±${formatResidual(getMaxResidual(fit, points))}`}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plot: { height: PLOT_HEIGHT, borderRadius: RADII.control, backgroundColor: colors.background },
}));
