const TIMESTAMP = '2027-01-04T09:00:00.000Z';
const DAY_MS = 86_400_000;

function buildRecordFields() {
  return { id: crypto.randomUUID(), updatedAt: TIMESTAMP };
}

export function buildEmail() {
  return `creator-${crypto.randomUUID().slice(0, 8)}@example.com`;
}

export function buildProfile(overrides = {}) {
  return {
    id: 'profile',
    updatedAt: TIMESTAMP,
    niche: 'home fitness',
    platforms: ['instagram', 'tiktok'],
    weeklyTarget: 4,
    timezone: 'Europe/Lisbon',
    remindersOn: false,
    diagnosticsOn: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildDraft(overrides = {}) {
  return {
    ...buildRecordFields(),
    platform: 'instagram',
    hook: 'Your back isn’t tired. It’s bored.',
    body: 'These five stretches take a minute each, and you never leave your chair.',
    slides: [],
    script: [],
    cta: 'Save this for your next long call.',
    sourceTrendId: null,
    sourceIdeaId: null,
    isConflictCopy: false,
    ...overrides,
  };
}

export function buildIdea(overrides = {}) {
  return {
    ...buildRecordFields(),
    rawText: 'A workout that fits in a hallway',
    stage: 'raw',
    title: null,
    angle: null,
    outline: [],
    suggestedPlatform: null,
    draftId: null,
    isConflictCopy: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSlot({ draftId, ...overrides }) {
  return {
    id: draftId,
    updatedAt: TIMESTAMP,
    draftId,
    date: '2027-01-13',
    time: '18:00',
    posted: false,
    ...overrides,
  };
}

export function buildAudit(overrides = {}) {
  return {
    ...buildRecordFields(),
    draftId: 'draft',
    hook: 14,
    clarity: 16,
    retention: 11,
    cta: 9,
    platformFit: 15,
    creatorScore: 65,
    improvements: [],
    contentHash: '0',
    isSample: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildLibraryItem(overrides = {}) {
  return {
    ...buildRecordFields(),
    kind: 'hook',
    text: 'Five minutes. One chair. Zero sweat.',
    tags: [],
    platform: null,
    isConflictCopy: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildWatchItem(overrides = {}) {
  return {
    ...buildRecordFields(),
    kind: 'keyword',
    trendId: null,
    keyword: 'day-in-my-life',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildVoiceSample(overrides = {}) {
  return {
    ...buildRecordFields(),
    text: 'Right. Kettle on. You have three minutes, and so do your hamstrings.',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** A trend as the feed returns it. It expires ten years after the default timestamp. */
export function buildTrend(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    platform: 'tiktok',
    format: 'short',
    title: 'Five-minute desk resets',
    summary: '',
    hookPattern: '',
    tags: [],
    momentum: 50,
    observedAt: TIMESTAMP,
    expiresAt: new Date(Date.parse(TIMESTAMP) + 3_650 * DAY_MS).toISOString(),
    source: 'curated',
    exampleUrl: null,
    metrics: {},
    observations: [],
    matchedTags: [],
    ...overrides,
  };
}

export function buildWrite(collection, record, overrides = {}) {
  const { id, updatedAt } = record;
  return { collection, id, updatedAt, baseVersion: 0, record, ...overrides };
}
