import { describeCriteria, describeValue, getAnswerStatus } from '@siltline/domain/checklists';
import type { InspectionDetail, Question } from '@siltline/domain/checklists';
import { formatDate } from '@siltline/domain/dates';
import type { WorkItem } from '@siltline/domain/schemas';
import { formatEnumValue, joinDetails } from '@siltline/domain/text';
import type { Cell, Paragraph } from './draw-text';

export function createFullRow(...paragraphs: Paragraph[]): Cell[] {
  return [{ widthFraction: 1, paragraphs }];
}

export function createStatusRow(status: string | null, ...paragraphs: Paragraph[]): Cell[] {
  const statusStyle = status === 'fail' || status === 'non_compliant' ? 'alert' : 'strong';
  return [
    { widthFraction: 0.82, paragraphs },
    {
      widthFraction: 0.18,
      align: 'right',
      paragraphs: [[statusStyle, status && formatEnumValue(status)]],
    },
  ];
}

export function createDetailRow(details: InspectionDetail[]): Cell[] {
  return details.map(({ label, value }) => ({
    widthFraction: 1 / details.length,
    paragraphs: [
      ['caption', label],
      ['body', value || '—'],
    ],
  }));
}

export function createQuestionRow(question: Question): Cell[] {
  const { item, response } = question;
  return createStatusRow(
    getAnswerStatus(question),
    ['body', item.text],
    ['caption', describeCriteria(item)],
    ['caption', item.guidance],
    ['strong', describeValue(question)],
    ['body', response?.note && `Note: ${response.note}`],
  );
}

export function createWorkItemRow(workItem: WorkItem, namesById: Record<string, string>): Cell[] {
  const { bmpId, assigneeContactId } = workItem;
  const details = joinDetails(
    `Due ${formatDate(workItem.dueDate)}`,
    bmpId && namesById[bmpId],
    assigneeContactId && `Assigned to ${namesById[assigneeContactId]}`,
  );
  return createStatusRow(workItem.status, ['body', workItem.description], ['caption', details]);
}
