import { buildDraft, buildIdea, buildLibraryItem, buildSlot } from '../../support/builders.ts';

export const TEXT_COLLECTIONS = {
  drafts: { buildRecord: buildDraft, textField: 'body' },
  ideas: { buildRecord: buildIdea, textField: 'rawText' },
  library: { buildRecord: buildLibraryItem, textField: 'text' },
};

export function getText(collection, record) {
  return record[TEXT_COLLECTIONS[collection].textField];
}

/** The test's model: every text is unique, and is expected until a creator replaces or deletes it. */
export class TextModel {
  expectedTexts = new Set();
  #textCount = 0;

  createText() {
    this.#textCount += 1;
    const text = `Text ${this.#textCount}`;
    this.expectedTexts.add(text);
    return text;
  }

  discardText(text) {
    this.expectedTexts.delete(text);
  }
}

/** Performs a creator's actions on one device, and reports their intent to the model. */
export class SimulatedCreator {
  /** An open editor keeps its own copy of the record, as a text field does. */
  #editor = null;

  constructor(device, model) {
    this.device = device;
    this.model = model;
  }

  createRecord({ collection }) {
    const { buildRecord, textField } = TEXT_COLLECTIONS[collection];
    const record = buildRecord({ [textField]: this.model.createText() });
    this.device.store.saveRecord(collection, record);
    return record;
  }

  editRecord({ collection, recordIndex }) {
    const record = this.#selectRecord(collection, recordIndex);
    if (record) this.#replaceText(collection, record);
  }

  deleteRecord({ collection, recordIndex }) {
    const record = this.#selectRecord(collection, recordIndex);
    if (!record) return;

    this.model.discardText(getText(collection, record));
    this.device.store.deleteRecord(collection, record.id);
    if (this.#editor?.record.id === record.id) this.closeEditor();
  }

  createDraftFromIdea({ recordIndex }) {
    const idea = this.#selectRecord('ideas', recordIndex);
    if (!idea) return;

    const draft = this.createRecord({ collection: 'drafts' });
    this.#replaceText('ideas', { ...idea, stage: 'ready', draftId: draft.id });
  }

  scheduleDraft({ recordIndex, posted }) {
    const draft = this.#selectRecord('drafts', recordIndex);
    if (draft) this.device.store.saveRecord('slots', buildSlot({ draftId: draft.id, posted }));
  }

  unscheduleDraft({ recordIndex }) {
    const draft = this.#selectRecord('drafts', recordIndex);
    if (draft) this.device.store.deleteRecord('slots', draft.id);
  }

  openEditor({ collection, recordIndex }) {
    this.closeEditor();
    const record = this.#selectRecord(collection, recordIndex);
    if (!record) return;

    const unlockRecord = this.device.store.lockRecord(collection, record.id);
    this.#editor = { collection, record, unlockRecord };
  }

  typeText() {
    if (this.#editor) this.#replaceText(this.#editor.collection, this.#editor.record);
  }

  closeEditor() {
    this.#editor?.unlockRecord();
    this.#editor = null;
  }

  restartApp() {
    this.#editor = null;
    this.device.restart();
  }

  /** Ids are random, so records are ordered by text to make a seed reproducible. */
  #selectRecord(collection, recordIndex) {
    const records = this.device.store
      .listRecords(collection)
      .toSorted((left, right) =>
        getText(collection, left).localeCompare(getText(collection, right), 'en'),
      );
    return records[recordIndex % records.length];
  }

  #replaceText(collection, record) {
    const { textField } = TEXT_COLLECTIONS[collection];
    const editedRecord = { ...record, [textField]: this.model.createText() };

    this.model.discardText(record[textField]);
    this.device.store.saveRecord(collection, editedRecord);
    if (this.#editor?.record.id === record.id) this.#editor.record = editedRecord;
  }
}
