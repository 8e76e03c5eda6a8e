import { AppError } from './AppError';

export function assertNotInFuture(date, today) {
  if (date > today) throw new AppError('future_date', `date ${date} is after today, ${today}`);
}
