import type { Plot3dContent } from '@app/core/plot3d/plot3dContent';
import { MAX_SOLID_COUNT } from '@app/core/plot3d/solids/solid';
import { useServices } from '../../../services/appServices';
import { useToast } from '../../../ui/Toast';
import { usePlot3dSession } from '../plot3dSession';

/** Returns the new solid's id, or undefined after telling the user that the document is full. */
type InsertSolid = (
  edit: (content: Plot3dContent, solidId: string) => Plot3dContent,
) => string | undefined;

export function useInsertSolid(): InsertSolid {
  const { store } = usePlot3dSession();
  const { createId } = useServices();
  const showToast = useToast();

  return (edit) => {
    if (store.getState().content.solids.length >= MAX_SOLID_COUNT) {
      showToast(`A document holds up to ${MAX_SOLID_COUNT} solids. Delete one first.`);
      return undefined;
    }
    const solidId = createId();
    store.commitEdit((content) => edit(content, solidId));
    return solidId;
  };
}
