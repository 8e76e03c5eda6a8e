const FRENCH_ACCOUNT_CODES = {
  sales: '707',
  outputTax: '44571',
  customers: '411',
  purchases: '607',
  inputTax: '44566',
  suppliers: '401',
};

const OTHER_ACCOUNT_CODES = {
  sales: '4000',
  outputTax: '2200',
  customers: '1100',
  purchases: '5000',
  inputTax: '2201',
  suppliers: '2100',
};

export const ACCOUNT_KEYS = Object.keys(FRENCH_ACCOUNT_CODES);

export function getAccountCodes({ accountCodes, country }) {
  return accountCodes ?? (country === 'FR' ? FRENCH_ACCOUNT_CODES : OTHER_ACCOUNT_CODES);
}

/** A positive amount is a debit and a negative one a credit, so that refunds change sides. */
function toPostings(amountsByAccount) {
  return Object.entries(amountsByAccount)
    .filter(([, amount]) => amount !== 0)
    .map(([account, amount]) => ({
      account,
      debit: amount > 0 ? amount : null,
      credit: amount < 0 ? -amount : null,
    }));
}

/** No payment is recorded: the total stays on the customers account. */
export function postSales({ amountHT, tax, amountTTC }) {
  return toPostings({ customers: amountTTC, sales: -amountHT, outputTax: -tax });
}

export function postPurchase({ amountHT, tax, amountTTC }) {
  return toPostings({ purchases: amountHT, inputTax: tax ?? 0, suppliers: -amountTTC });
}
