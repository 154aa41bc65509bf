import { updateFields } from '@app/core/geometry/edits/updateObjects';
import { findTypedValue } from '@app/core/geometry/evaluation/figure';
import type { GeometryObject } from '@app/core/geometry/model/geometryObject';
import type { TextObject } from '@app/core/geometry/scene/textNodes';
import { LINEAR_TYPES } from '@app/core/geometry/values/geometryValue';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../../ui/Button';
import { usePlaneSession } from '../../planeSession';
import { DirectionPicker } from '../forms/DirectionPicker';
import { TextEditor } from '../forms/TextEditor';
import { useCommittedFigure, useGeometrySession } from '../geometrySession';
import { OptionRow } from './OptionRow';

const ANGLE_MODE_OPTIONS = [
  { value: 'minor', label: 'Up to 180°' },
  { value: 'reflex', label: 'Reflex' },
  { value: 'counterclockwise', label: 'Anticlockwise' },
] as const;

const GUIDE_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'parallelogram', label: 'Parallelogram' },
  { value: 'tipToTail', label: 'Tip to tail' },
] as const;

const FONT_SIZE_OPTIONS = [
  { value: 14, label: 'Small' },
  { value: 18, label: 'Medium' },
  { value: 24, label: 'Large' },
  { value: 36, label: 'Huge' },
];

function TextOptions({ object }: { readonly object: TextObject }): ReactElement {
  const { store } = usePlaneSession();
  const [isEditing, setIsEditing] = useState(false);

  function submitText(text: string): void {
    store.commitEdit((content) => updateFields(content, object, { text }));
    setIsEditing(false);
  }

  return (
    <>
      <Button
        label={object.format === 'latex' ? 'Edit formula' : 'Edit text'}
        icon={Pencil}
        variant="secondary"
        onPress={() => setIsEditing(true)}
      />
      <OptionRow
        label="Size"
        options={FONT_SIZE_OPTIONS}
        value={object.fontSize}
        onChange={(fontSize) =>
          store.commitEdit((content) => updateFields(content, object, { fontSize }))
        }
      />
      {isEditing && (
        <TextEditor
          initialFormat={object.format}
          initialText={object.text}
          onSubmit={submitText}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function AnimationButton({ pointId }: { readonly pointId: string }): ReactElement {
  const { animator } = useGeometrySession();
  const isPlaying = useStore(animator.animationStore, (animations) =>
    animations.some((animation) => animation.pointId === pointId),
  );
  return isPlaying ? (
    <Button label="Pause" icon={Pause} variant="secondary" onPress={animator.pausePoints} />
  ) : (
    <Button
      label="Animate along its path"
      icon={Play}
      variant="secondary"
      onPress={() => animator.playPoint(pointId)}
    />
  );
}

/** The controls that only one kind of object has. */
export function KindOptions({ object }: { readonly object: GeometryObject }): ReactNode {
  const { commitEdit } = usePlaneSession().store;
  const figure = useCommittedFigure();
  switch (object.kind) {
    case 'text':
      return <TextOptions object={object} />;
    case 'pointOnPath':
      return <AnimationButton pointId={object.id} />;
    case 'angle':
      return (
        <OptionRow
          label="Angle"
          options={ANGLE_MODE_OPTIONS}
          value={object.angleMode}
          onChange={(angleMode) =>
            commitEdit((content) => updateFields(content, object, { angleMode }))
          }
        />
      );
    case 'resultant':
      return (
        <OptionRow
          label="Guide"
          options={GUIDE_OPTIONS}
          value={object.guide}
          onChange={(guide) => commitEdit((content) => updateFields(content, object, { guide }))}
        />
      );
    case 'forceAlongLine': {
      const line = findTypedValue(figure, object.parentIds[1], LINEAR_TYPES);
      return (
        line && (
          <DirectionPicker
            line={line}
            quarterTurnCount={object.quarterTurnCount}
            onChange={(quarterTurnCount) =>
              commitEdit((content) => updateFields(content, object, { quarterTurnCount }))
            }
          />
        )
      );
    }
    default:
      return null;
  }
}
