import { useEffect } from 'react';

/** While a picker is mounted, `getProps()` returns its props and `pickDate(date)` answers it. */
export function createFakeDatePicker() {
  const mounted = { props: null };

  function Picker(props) {
    useEffect(() => {
      mounted.props = props;
      return () => {
        mounted.props = null;
      };
    });
    return null;
  }

  return Object.assign(Picker, {
    getProps: () => mounted.props,
    pickDate: async (date) => mounted.props.onChange(date),
  });
}
