import { updateStyle } from '@app/core/geometry/edits/updateObjects';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { IconButton } from '../../../../ui/IconButton';
import { usePlaneSession } from '../../planeSession';

interface VisibilityButtonProps {
  readonly objectId: string;
  readonly name: string;
  readonly isHidden: boolean;
}

export function VisibilityButton({
  objectId,
  name,
  isHidden,
}: VisibilityButtonProps): ReactElement {
  const { store } = usePlaneSession();
  return (
    <IconButton
      icon={isHidden ? EyeOff : Eye}
      label={`${isHidden ? 'Show' : 'Hide'} ${name}`}
      onPress={() =>
        store.commitEdit((content) => updateStyle(content, objectId, { isHidden: !isHidden }))
      }
    />
  );
}
