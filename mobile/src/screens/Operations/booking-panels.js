import { CarReturnPanel, HandoverPanel, JobRecordPanel } from '../Approvals/admin-panels';
import { DispatchPanel } from '../Dispatch/DispatchPanel';
import { MoneyPanel } from '../Money/MoneyPanel';
import { CancelPanel } from './CancelPanel';
import { ReschedulePanel } from './ReschedulePanel';

/** What an admin can do to a booking. Each takes `{ booking }`, and draws nothing when it does not apply. */
export const BOOKING_PANELS = [
  // One to a line, in the order shown.
  CarReturnPanel,
  HandoverPanel,
  DispatchPanel,
  ReschedulePanel,
  MoneyPanel,
  JobRecordPanel,
  CancelPanel,
];
