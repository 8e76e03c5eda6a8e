const CODECS = {
  plain: { encode: (value) => value, decode: (value) => value },
  boolean: { encode: Number, decode: Boolean },
  json: { encode: JSON.stringify, decode: JSON.parse },
};

function defineField(declaration) {
  const [name, codecName = 'plain'] = declaration.split(':');
  const column = name.replace(/[A-Z]+/g, (capitals) => `_${capitals.toLowerCase()}`);
  return { name, column, ...CODECS[codecName] };
}

/**
 * Describes how an object maps to a table.
 * @param {string} name
 * @param {string} fieldList Field names separated by white space, each with an optional `:boolean`
 *   or `:json`. The field `totalTTC` is the column `total_ttc`.
 * @param {Record<string, object>} [childTables] The table of each field that holds child rows.
 */
export function defineTable(name, fieldList, childTables = {}) {
  const fields = fieldList.split(/\s+/).map(defineField);
  return {
    name,
    columns: fields.map((field) => field.column),
    children: Object.entries(childTables).map(([field, table]) => ({ field, table })),

    /** Returns the values of `columns` for `data`. */
    encodeRow(data) {
      return fields.map((field) => {
        const value = data[field.name] ?? null;
        return value === null ? null : field.encode(value);
      });
    },

    /** Returns the fields held by `row`, whose keys are column names. */
    decodeRow(row) {
      const data = {};
      for (const field of fields) {
        const value = row[field.column];
        data[field.name] = value === null ? null : field.decode(value);
      }
      return data;
    },
  };
}
