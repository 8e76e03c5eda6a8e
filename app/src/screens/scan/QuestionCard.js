import { Button, Columns, ListRow, RowCard } from '../../components';

/** An outlined card with a ListRow for the question and one button for each of `answers`. */
export function QuestionCard({ answers, ...rowProps }) {
  const buttons = answers.map((answer) => (
    <Button key={answer.label} variant="outline" {...answer} />
  ));
  return (
    <RowCard
      tone="warning"
      footer={<Columns count={buttons.length > 2 ? 1 : 2}>{buttons}</Columns>}
    >
      <ListRow iconTone="warning" {...rowProps} />
    </RowCard>
  );
}
