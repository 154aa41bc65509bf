import { countDependents, deleteWithDependents } from '@app/core/geometry/edits/deleteObjects';
import { getDisplayName } from '@app/core/geometry/naming/objectNames';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../../../ui/ConfirmDialog';
import { IconButton } from '../../../../ui/IconButton';
import { usePlaneSession } from '../../planeSession';
import { useCommittedFigure, useGeometrySession } from '../geometrySession';

function describeDeletion(
  name: string,
  dependentCount: number,
): { title: string; message: string } {
  if (dependentCount === 0) {
    return { title: 'Delete 1 object?', message: `Nothing else depends on ${name}.` };
  }

  const dependents =
    dependentCount === 1 ? 'the one that depends' : `the ${dependentCount} that depend`;
  return {
    title: `Delete ${dependentCount + 1} objects?`,
    message: `This removes ${name} and ${dependents} on it. Undo brings them back.`,
  };
}

export function DeleteButton({ objectId }: { readonly objectId: string }): ReactElement {
  const { store } = usePlaneSession();
  const { controller } = useGeometrySession();
  const figure = useCommittedFigure();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getDisplayName(figure, objectId);

  function deleteObject(): void {
    controller.selectTool('drag');
    store.commitEdit((content) => deleteWithDependents(content, objectId));
  }

  return (
    <>
      <IconButton icon={Trash} label={`Delete ${name}`} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          {...describeDeletion(name, countDependents(figure.objects, objectId))}
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteObject}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
