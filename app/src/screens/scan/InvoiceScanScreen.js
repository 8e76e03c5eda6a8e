import { useState } from 'react';

import { InvoiceCapture } from './InvoiceCapture';
import { InvoiceReview } from './InvoiceReview';

export function InvoiceScanScreen() {
  const [scan, setScan] = useState(null);
  return scan ? <InvoiceReview {...scan} /> : <InvoiceCapture onRead={setScan} />;
}
