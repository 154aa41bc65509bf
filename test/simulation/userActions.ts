import { toPngDataUri } from '@app/core/document/dataUri';
import { createEditorStore } from '@app/core/editor/editorStore';
import { createStoreEditor } from '@app/core/sync/storeEditor';
import { parseContent, serializeBody, subtractEdits } from './documentModel';
import { waitForDelay } from './faults';
import { assertRealConflict } from './invariants';
import type { Environment, SimulatedApp } from './simulatedApp';

/** Few documents make concurrent edits of the same one likely. */
const MAX_CREATED_DOCUMENT_COUNT = 2;
const MAX_DECISION_DELAY_MS = 12_000;

async function pickDocumentId({ random }: Environment, { storage }: SimulatedApp) {
  return random.pickItem(await storage.documents.listDocuments())?.id;
}

export async function createDocument({ editLog }: Environment, { storage }: SimulatedApp) {
  if ((await storage.documents.listDocuments()).length >= MAX_CREATED_DOCUMENT_COUNT) return;

  const editIds = [editLog.createEditId()];
  // The edit is expected only once it has been stored.
  const revertDiscard = editLog.discardEdits(editIds);
  const bodyText = serializeBody({ editIds });
  await storage.documents.createDocument({ type: 'whiteboard', title: 'Lesson', bodyText });
  revertDiscard();
}

export async function openEditor(environment: Environment, app: SimulatedApp) {
  if (app.editor) return;
  const documentId = await pickDocumentId(environment, app);
  if (documentId === undefined) return;

  const { documents } = app.storage;
  const releaseLock = app.editors.lockDocument(documentId);
  try {
    const store = createEditorStore({
      initialContent: parseContent(await documents.readBodyText(documentId)),
      initialView: 0,
      clock: app.clock,
      saveContent: async ({ content, view, hasContentChanged }) => {
        const bodyText = serializeBody(content, view);
        await documents.saveBody(documentId, { bodyText, hasContentChanged });
        app.unsavedEditIds = subtractEdits(app.unsavedEditIds, content.editIds);
      },
    });
    const editor = createStoreEditor(store, parseContent);
    const unregisterEditor = app.editors.registerEditor(documentId, editor);
    app.editor = { store, unregisterEditor };
  } finally {
    releaseLock();
  }
}

export async function closeEditor(_environment: Environment, app: SimulatedApp) {
  if (!(await app.editor?.store.flushSave())) return;
  app.editor.unregisterEditor();
  app.editor = undefined;
}

async function commitEdit(environment: Environment, app: SimulatedApp, changes: object) {
  await openEditor(environment, app);
  if (!app.editor) return;

  const editId = environment.editLog.createEditId();
  app.unsavedEditIds.push(editId);
  app.editor.store.commitEdit((content) => ({
    ...content,
    ...changes,
    editIds: [...content.editIds, editId],
  }));
}

export function editDocument(environment: Environment, app: SimulatedApp) {
  return commitEdit(environment, app, {});
}

export async function replaceImage(environment: Environment, app: SimulatedApp) {
  const dataUri = toPngDataUri(btoa(environment.random.createId()));
  await commitEdit(environment, app, { assetHash: await app.storage.assets.saveAsset(dataUri) });
}

export function changeView({ random }: Environment, { editor }: SimulatedApp) {
  editor?.store.setView(random.getInteger(100));
}

export async function deleteDocument(environment: Environment, app: SimulatedApp) {
  await closeEditor(environment, app);
  const documentId = await pickDocumentId(environment, app);
  if (app.editor || documentId === undefined) return;

  // The lock makes the content that is read the content that is deleted.
  const releaseLock = app.editors.lockDocument(documentId);
  try {
    const { editIds } = parseContent(await app.storage.documents.readBodyText(documentId));
    environment.editLog.discardEdits(editIds);
    await app.storage.documents.deleteDocument(documentId);
  } finally {
    releaseLock();
  }
}

/** Sync continues while the user looks at the dialog, which is not refreshed. */
export async function resolveConflict(environment: Environment, app: SimulatedApp) {
  const { random, editLog } = environment;
  const summaries = await app.storage.documents.listDocuments();
  const summary = summaries.find(({ syncState }) => syncState === 'conflict');
  if (summary === undefined || (await app.editor?.store.flushSave()) === false) return;
  const conflict = await app.sync.findConflict(summary.id);
  if (conflict === undefined) return;

  const localIds = parseContent(conflict.local.bodyText).editIds;
  const cloudIds = parseContent(conflict.cloud.bodyText).editIds;
  const lostIds = {
    mine: subtractEdits(cloudIds, localIds),
    cloud: subtractEdits(localIds, cloudIds),
    both: [],
  };
  assertRealConflict(environment, localIds, cloudIds);
  await waitForDelay(app.clock, random.getInteger(MAX_DECISION_DELAY_MS));

  const choice = random.pickItem(['mine', 'cloud', 'both'] as const);
  const revertDiscard = editLog.discardEdits(lostIds[choice]);
  if ((await app.sync.resolveConflict(conflict, choice)) !== 'resolved') revertDiscard();
}
