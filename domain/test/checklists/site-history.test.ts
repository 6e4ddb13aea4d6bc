import {
  buildWorkItemValues,
  describeAnswer,
  findPreviousFindings,
  findUnverifiedWorkItem,
  getSubjectBmpIds,
  listStartableVersions,
  suggestTemplateId,
} from '../../src/checklists';
import {
  BMP_SECTION,
  DEPTH,
  FENCE,
  OUTLET,
  createQuestion,
  createQuestions,
  createResponses,
} from './fixtures';

const VERSIONS: any[] = [
  { id: 'v1', templateId: 'site', version: 1, name: 'Site', sections: [], items: [FENCE, DEPTH] },
  {
    id: 'v2',
    templateId: 'site',
    version: 2,
    name: 'Site',
    sections: [],
    items: [{ ...DEPTH, maximum: 20 }],
  },
  {
    id: 'v3',
    templateId: 'bmp',
    version: 1,
    name: 'BMP',
    sections: [BMP_SECTION],
    items: [OUTLET],
  },
  { id: 'v4', templateId: 'final', version: 1, name: 'Final', sections: [], items: [FENCE] },
];

function createInspection(date, responses, values = {}): any {
  return {
    templateId: 'site',
    templateVersionId: 'v1',
    status: 'submitted',
    bmpIds: [],
    inspectedBmps: [],
    date,
    responses: createResponses(responses),
    ...values,
  };
}

describe('the previous finding', () => {
  function describeFinding(responseKey, inspections, subjectBmpIds: string[] = []) {
    const finding = findPreviousFindings(
      { templateId: 'site', date: '2026-06-01', subjectBmpIds },
      inspections,
      VERSIONS,
    ).get(responseKey);
    return finding && describeAnswer(finding.question);
  }
  const january = createInspection('2026-01-01', [
    { key: 'fence', answer: 'fail' },
    { key: 'depth', value: 9 },
  ]);
  const march = createInspection('2026-03-01', [{ key: 'depth', value: 10 }], {
    templateVersionId: 'v2',
  });

  it('is the latest answer', () => {
    expect(describeFinding('depth', [january, march])).toBe('Pass: 10 in');
  });

  it('is judged by the limits of its own version', () => {
    expect(describeFinding('depth', [january])).toBe('Fail: 9 in');
  });

  it('comes from an older visit when the latest did not ask the item', () => {
    expect(describeFinding('fence', [january, march])).toBe('Fail');
  });

  it('skips a visit to other BMPs', () => {
    const inspections = [
      { ...january, bmpIds: ['pond'] },
      { ...march, bmpIds: ['swale'] },
    ];

    expect(describeFinding('depth', inspections, ['pond'])).toBe('Fail: 9 in');
  });

  it.each([
    { status: 'draft' },
    { siteInaccessible: true },
    { templateId: 'final' },
    { date: '2026-07-01' },
  ])('ignores an inspection with %j', (values) => {
    expect(describeFinding('fence', [{ ...january, ...values }])).toBeUndefined();
  });
});

describe("an item's work item", () => {
  it('belongs to the same BMP in a repeated section', () => {
    const workItem: any = { itemKey: 'outlet', bmpId: 'swale', status: 'open' };

    expect(
      createQuestions([OUTLET]).map((question) => findUnverifiedWorkItem(question, [], [workItem])),
    ).toEqual([null, workItem]);
  });

  it.each([
    ['is not that of another BMP, when no section repeats', [], null],
    ['is shared by the site, outside the repeated section', [BMP_SECTION], { bmpId: 'swale' }],
  ])('%s', (_title, sections, expected) => {
    const workItem: any = { itemKey: 'fence', bmpId: 'swale', status: 'open' };
    const subjectBmpIds = getSubjectBmpIds({ sections }, ['pond']);

    const match = findUnverifiedWorkItem(createQuestion(FENCE), subjectBmpIds, [workItem]);

    expect(match && { bmpId: match.bmpId }).toEqual(expected);
  });

  it.each([
    [['done', 'in_progress'], 'in_progress'],
    [['verified', 'done'], 'done'],
    [['verified'], undefined],
  ])('among %j is %s', (statuses, expected) => {
    const workItems: any[] = statuses.map((status) => ({ itemKey: 'fence', status }));

    expect(findUnverifiedWorkItem(createQuestion(FENCE), [], workItems)?.status).toBe(expected);
  });
});

describe('a new work item', () => {
  function buildValues(question, bmpIds: string[] = []) {
    return buildWorkItemValues(question, {
      inspection: { id: 'visit', projectId: 'project', bmpIds },
      project: { ownerContactId: 'owner' },
      today: '2026-12-30',
    });
  }

  it('takes the corrective action, the observation, the days to fix and the owner', () => {
    const item = { ...DEPTH, correctiveAction: 'Clean out the trap.', daysToFix: 3 };

    expect(buildValues(createQuestion(item, { value: 9, note: 'At the riser' }))).toEqual({
      projectId: 'project',
      inspectionId: 'visit',
      itemKey: 'depth',
      bmpId: null,
      description: 'Clean out the trap.\nFound: 9 in. At the riser',
      dueDate: '2027-01-02',
      assigneeContactId: 'owner',
    });
  });

  it.each([
    [0, '2026-12-30'],
    [undefined, '2027-01-06'],
  ])('with %s days to fix is due %s', (daysToFix, expected) => {
    expect(buildValues(createQuestion({ ...FENCE, daysToFix })).dueDate).toBe(expected);
  });

  it.each([
    [['pond'], 'pond'],
    [['pond', 'swale'], null],
  ])('of a visit to %j is linked to %s', (bmpIds, expected) => {
    expect(buildValues(createQuestion(FENCE), bmpIds).bmpId).toBe(expected);
  });
});

describe('starting an inspection', () => {
  const startableVersions = VERSIONS.slice(1);

  it('offers the latest numbered version of each active checklist', () => {
    const templates: any[] = [
      { id: 'site', active: true, version: 3 },
      { id: 'bmp', active: false },
      { id: 'unsynced', active: true },
    ];

    expect(listStartableVersions(templates, VERSIONS)).toMatchObject([
      { templateId: 'site', version: 2 },
    ]);
  });

  it('suggests the BMP checklist for a visit to BMPs', () => {
    expect(suggestTemplateId(startableVersions, [createInspection('2026-01-01', [])], true)).toBe(
      'bmp',
    );
  });

  it("suggests the site's last checklist otherwise", () => {
    expect(suggestTemplateId(startableVersions, [createInspection('2026-01-01', [])], false)).toBe(
      'site',
    );
  });

  it('suggests nothing when several suit a new site', () => {
    expect(suggestTemplateId(startableVersions, [], false)).toBeNull();
  });
});
