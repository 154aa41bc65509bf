import { canFitView } from '@app/core/plane/fitPlaneView';
import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import House from 'lucide-react-native/icons/house';
import Scan from 'lucide-react-native/icons/scan';
import { memo, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { IconButton } from '../../../ui/IconButton';
import { fitPlaneView, usePlaneSession } from '../planeSession';
import { ViewSettingsDialog } from './ViewSettingsDialog';

export const ViewControls = memo(function ViewControls() {
  const session = usePlaneSession();
  const { store, evaluationStore } = session;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isDefaultView = useStore(store, ({ view }) => shallow(view, DEFAULT_PLANE_VIEW));
  const canFit = useStore(evaluationStore, canFitView);

  return (
    <>
      <IconButton
        icon={Grid2x2}
        label="Axes and grid"
        isFloating
        onPress={() => setIsDialogOpen(true)}
      />
      {canFit && (
        <IconButton
          icon={Scan}
          label="Fit to data"
          isFloating
          onPress={() => fitPlaneView(session)}
        />
      )}
      {!isDefaultView && (
        <IconButton
          icon={House}
          label="Reset view"
          isFloating
          onPress={() => store.setView(DEFAULT_PLANE_VIEW)}
        />
      )}
      {isDialogOpen && <ViewSettingsDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
});
