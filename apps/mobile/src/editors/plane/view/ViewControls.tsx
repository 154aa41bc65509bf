import { canFitView } from '@app/core/plane/fitPlaneView';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import House from 'lucide-react-native/icons/house';
import Scan from 'lucide-react-native/icons/scan';
import { memo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';
import { IconButton } from '../../../ui/IconButton';
import { fitPlaneView, usePlaneSession } from '../planeSession';
import { getDefaultView } from './angleView';
import { ViewSettingsDialog } from './ViewSettingsDialog';

export const ViewControls = memo(function ViewControls() {
  const session = usePlaneSession();
  const { store, evaluationStore } = session;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const defaultView = useStore(evaluationStore, useShallow(getDefaultView));
  const isDefaultView = useStore(store, ({ view }) => shallow(view, defaultView));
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
          onPress={() => store.setView(defaultView)}
        />
      )}
      {isDialogOpen && <ViewSettingsDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
});
