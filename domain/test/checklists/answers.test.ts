import {
  calculateProgress,
  createBulkPassChanges,
  createBulkPassUndoChanges,
  createValueChange,
  describeAnswer,
  describeCriteria,
  describeLimits,
  describeProgress,
  findNextUnanswered,
  findSubmissionErrors,
  getGroupTitle,
  resolveResponseChanges,
  suggestResult,
} from '../../src/checklists';
import {
  BMP_SECTION,
  DEPTH,
  EROSION,
  FENCE,
  INLET,
  OUTLET,
  POND,
  REMARKS,
  createGroups,
  createQuestion,
  createQuestions,
  createResponses,
} from './fixtures';

function listKeys(questions) {
  return questions.map(({ responseKey }) => responseKey);
}

describe('an entered value', () => {
  it.each([
    ['6', 6, 'pass', DEPTH],
    ['0', 0, 'pass', DEPTH],
    ['6.01', 6.01, 'fail', DEPTH],
    ['-1', -1, 'fail', DEPTH],
    ['3.', 3, 'pass', DEPTH],
    ['3.2.1', '3.2.1', null, DEPTH],
    [' ', null, null, DEPTH],
    ['Gullies', 'Gullies', 'fail', EROSION],
    ['12', '12', null, REMARKS],
  ])('%j is stored as %j with the answer %j', (input, value, answer, item) => {
    expect(createValueChange(createQuestion(item), input)).toMatchObject({ value, answer });
  });

  it('outranks a stored answer that contradicts it', () => {
    expect(createQuestion(DEPTH, { answer: 'pass', value: 9 }).answer).toBe('fail');
  });

  it('keeps the note and photos of its response', () => {
    const responses = createResponses([
      { key: 'depth', note: 'At the riser', photoIds: ['photo'] },
    ]);

    const resolved = resolveResponseChanges(responses, [
      createValueChange(createQuestion(DEPTH), '2'),
    ]);

    expect(resolved).toMatchObject([{ value: 2, note: 'At the riser', photoIds: ['photo'] }]);
  });
});

describe('wording', () => {
  it.each([
    ['Pass', FENCE, { answer: 'pass' }],
    ['Not answered', FENCE, {}],
    ['Not answered', { ...FENCE, allowsNotApplicable: false }, { answer: 'na' }],
    ['Pass: 0 in', DEPTH, { value: 0 }],
    ['Fail: 40%', { ...DEPTH, unit: '%' }, { value: 40 }],
    ['N/A', DEPTH, { answer: 'na', value: 14 }],
    ['Fail: Gullies', EROSION, { value: 'Gullies' }],
    ['Dry site', REMARKS, { value: 'Dry site' }],
    ['40 in', { ...DEPTH, minimum: undefined, maximum: undefined }, { value: 40 }],
  ])('reads an answer as "%s"', (expected, item, response) => {
    expect(describeAnswer(createQuestion(item, response))).toBe(expected);
  });

  it('lists the options that a choice offered', () => {
    expect(describeCriteria(EROSION as any)).toBe('Options: None, Gullies (fails)');
  });

  it.each([
    [0, 6, 'Passes from 0 to 6 in'],
    [undefined, 0, 'Passes at 0 in or less'],
    [2, undefined, 'Passes at 2 in or more'],
    [undefined, undefined, null],
  ])('reads the limits %s and %s as %j', (minimum, maximum, expected) => {
    expect(describeLimits({ ...DEPTH, minimum, maximum } as any)).toBe(expected);
  });
});

describe('visible questions', () => {
  const inletOnFail = { ...INLET, condition: { itemKey: 'fence', equals: 'fail' } };

  it('leave out an item whose condition is on a hidden item', () => {
    const items = [
      FENCE,
      inletOnFail,
      { ...REMARKS, condition: { itemKey: 'inlet', equals: 'fail' } },
    ];

    const questions = createQuestions(items, [
      { key: 'fence', answer: 'pass' },
      { key: 'inlet', answer: 'fail' },
    ]);

    expect(describeProgress(calculateProgress(questions))).toBe('1 of 1 answered');
  });

  it('include an item that depends on the chosen option', () => {
    const items = [EROSION, { ...REMARKS, condition: { itemKey: 'erosion', equals: 'Gullies' } }];

    expect(listKeys(createQuestions(items, [{ key: 'erosion', value: 'Gullies' }]))).toEqual([
      'erosion',
      'remarks',
    ]);
  });

  it('evaluate a condition for each BMP separately', () => {
    const items = [
      OUTLET,
      { ...REMARKS, sectionKey: 'bmp', condition: { itemKey: 'outlet', equals: 'fail' } },
    ];

    const questions = createQuestions(items, [{ key: 'outlet', bmpId: 'swale', answer: 'fail' }]);

    expect(listKeys(questions)).toEqual(['outlet:pond', 'outlet:swale', 'remarks:swale']);
  });

  it('repeat a section only for its BMP types', () => {
    const groups = createGroups([OUTLET], [], {
      sections: [{ ...BMP_SECTION, bmpTypeIds: ['wet'] }],
    });

    expect(groups.map(getGroupTitle)).toEqual(['Structure: North pond']);
  });
});

describe('the next unanswered question', () => {
  it.each([
    [null, 'fence'],
    ['fence', 'depth'],
    ['depth', 'fence'],
  ])('after %s is %s', (currentKey, expected) => {
    const questions = createQuestions([FENCE, INLET, DEPTH], [{ key: 'inlet', answer: 'na' }]);

    expect(findNextUnanswered(questions, currentKey)?.responseKey).toBe(expected);
  });

  it('is absent when all are answered', () => {
    expect(findNextUnanswered([createQuestion(FENCE, { answer: 'fail' })], null)).toBeNull();
  });
});

describe('passing the rest of a section', () => {
  it('answers only the unanswered Pass / Fail items', () => {
    const [group] = createGroups(
      [FENCE, INLET, DEPTH, EROSION, REMARKS],
      [{ key: 'fence', answer: 'fail' }],
    );

    expect(createBulkPassChanges(group)).toEqual([{ key: 'inlet', bmpId: null, answer: 'pass' }]);
  });

  it('is undone except where the answer has changed since', () => {
    const changes = createBulkPassChanges(createGroups([FENCE, INLET])[0]);
    const [group] = createGroups(
      [FENCE, INLET],
      [
        { key: 'fence', answer: 'pass' },
        { key: 'inlet', answer: 'fail' },
      ],
    );

    expect(createBulkPassUndoChanges(group, changes)).toEqual([
      { key: 'fence', bmpId: null, answer: null },
    ]);
  });
});

describe('submission', () => {
  it.each([
    ['pass', 'na', 'compliant'],
    ['pass', 'fail', 'minor_issues'],
    ['fail', 'pass', 'non_compliant'],
  ])(
    'with a critical %s and an ordinary %s suggests %s',
    (criticalAnswer, otherAnswer, expected) => {
      const responses = [
        { key: 'fence', answer: criticalAnswer },
        { key: 'inlet', answer: otherAnswer },
      ];

      expect(suggestResult(createGroups([{ ...FENCE, critical: true }, INLET], responses))).toBe(
        expected,
      );
    },
  );

  it('lists all that is missing in form order', () => {
    const items = [{ ...FENCE, requiresPhotoOnFail: true, requiresNoteOnFail: true }, OUTLET];
    const template: any = { items, sections: [BMP_SECTION], certificationStatement: 'I certify.' };
    const inspection: any = {
      responses: createResponses([{ key: 'fence', answer: 'fail' }]),
      inspectedBmps: [POND],
    };

    expect(Object.entries(findSubmissionErrors(template, inspection))).toEqual([
      ['responses.fence', 'Add a photo and a note to "Silt fence is intact".'],
      ['responses.outlet:pond', 'Answer "Outlet is clear" for North pond.'],
      ['certification', 'Confirm the certification with your name and certificate number.'],
    ]);
  });

  it('is refused when the checklist asked nothing', () => {
    const template: any = { items: [OUTLET], sections: [BMP_SECTION] };

    expect(findSubmissionErrors(template, { responses: [], inspectedBmps: [] } as any)).toEqual({
      bmpIds: 'Choose at least one BMP of a type that this checklist covers.',
    });
  });
});
