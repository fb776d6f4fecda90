import { randomUUID } from 'expo-crypto';

import type { BuildDetail } from '../../src/types/api';
import type { AppRow, VersionRow } from '../api/routes/apps';

const CREATED_AT = '2026-03-14T12:00:00Z';
const DESCRIPTION = 'A habit tracker with daily checkboxes';

export function buildVersion(overrides: Partial<VersionRow> = {}): VersionRow {
  return {
    id: randomUUID(),
    number: 1,
    instruction: DESCRIPTION,
    html: '<html>Light habits</html>',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildApp(overrides: Partial<AppRow> = {}): AppRow {
  const version = buildVersion();
  return {
    id: randomUUID(),
    name: 'Habit Tracker',
    description: DESCRIPTION,
    currentVersionId: version.id,
    dataRevision: 1,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    versions: [version],
    entries: [],
    ...overrides,
  };
}

export function buildAppBuild(overrides: Partial<BuildDetail> = {}): BuildDetail {
  return {
    id: randomUUID(),
    kind: 'create',
    appId: null,
    prompt: DESCRIPTION,
    name: 'Habit Tracker',
    status: 'queued',
    lineCount: 0,
    errorCode: '',
    refusal: '',
    html: '',
    createdAt: CREATED_AT,
    ...overrides,
  };
}
