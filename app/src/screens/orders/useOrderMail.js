import { useMutation } from '@tanstack/react-query';

import { useAuth } from '../../context/AuthContext';
import { useStore } from '../../context/StoreContext';
import { saveOrderEdits } from '../../db/orders/orderEdits';
import { assertOrderSize, markOrderSent } from '../../db/orders/sendOrder';
import { saveSupplier } from '../../db/supplierRepository';
import { deriveId } from '../../domain/deriveId';
import { getOrderId } from '../../domain/orderForm';

/**
 * A mutation that takes the recipient's address, saves it on the supplier, mails `message`
 * (`{shopName, subject, text}`) and marks the group sent.
 */
export function useOrderMail(group, message) {
  const { apiClient } = useAuth();
  const store = useStore();
  const { supplier } = group;

  async function mailOrder(to) {
    assertOrderSize(group);
    await store.write(async (db) => {
      if (to !== supplier.email) await saveSupplier(db, { id: supplier.id, email: to });
      // Fixes the quantities, so that a sale before a retry does not change the order id.
      await saveOrderEdits(db, group.formLines);
    });
    // The server ignores a repeated id, so a retry after a lost response sends no second mail.
    const id = deriveId('orderMail', getOrderId(group), to.toLowerCase());
    await apiClient.sendOrderMail({ id, to, ...message });
    await store.write((db) => markOrderSent(db, group));
  }

  return useMutation({ mutationFn: mailOrder });
}
