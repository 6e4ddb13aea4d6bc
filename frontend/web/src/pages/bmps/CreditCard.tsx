import { CREDIT_AT_RISK_DEFINITION } from '@siltline/domain/bmps';
import type { CreditExplanation } from '@siltline/domain/bmps';
import { formatLoad } from '@siltline/domain/loads';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Card, Notice, QueryState } from '../../components';
import { FigureTable } from '../load-factors/FigureTable';

export function CreditCard({ query }: { query: UseQueryResult<CreditExplanation> }): ReactElement {
  return (
    <Card title="Credit">
      <QueryState query={query}>
        {({ lines, summary, warning }) => (
          <div className="space-y-2">
            {lines.length === 0 ? (
              <p className="text-secondary">{summary}</p>
            ) : (
              <>
                <FigureTable
                  headers={['Pollutant', 'Credit, lb/yr', 'At risk, lb/yr']}
                  rows={lines.map(({ label, formula, creditLb, creditAtRiskLb }) => ({
                    label,
                    formula,
                    figures: [formatLoad(creditLb), formatLoad(creditAtRiskLb)],
                  }))}
                />
                <p className="text-caption text-secondary">
                  {summary} {CREDIT_AT_RISK_DEFINITION}
                </p>
              </>
            )}
            {warning && <Notice tone="warning">{warning}</Notice>}
          </div>
        )}
      </QueryState>
    </Card>
  );
}
