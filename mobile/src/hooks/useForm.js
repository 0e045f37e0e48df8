import { useState } from 'react';

/**
 * A form's values and their errors. `readers` maps fields to rules that give `{ value }` or `{ problem }`;
 * each is called with the field's value and all the values.
 */
export function useForm(initialValues, readers) {
  const [initial] = useState(initialValues);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState({});

  function set(name, value) {
    setValues((current) => ({ ...current, [name]: value }));
    setErrors((current) => ({ ...current, [name]: undefined, form: undefined }));
  }

  function read() {
    const readings = Object.entries(readers).map(([name, reader]) => [name, reader(values[name], values)]);
    const picked = (part) => Object.fromEntries(readings.map(([name, reading]) => [name, reading[part]]));
    setErrors(picked('problem'));
    return readings.some(([, reading]) => reading.problem) ? null : { ...values, ...picked('value') };
  }

  return {
    values,
    /** By field; `form` holds what belongs to no one field. */
    errors,
    hasChanges: Object.keys(values).some((name) => values[name] !== initial[name]),
    set,
    clearErrors: () => setErrors({}),
    /** The props that tie a Field to a value. */
    field: (name) => ({ value: values[name], error: errors[name], onChangeText: (text) => set(name, text) }),
    /** The clean values, or null once the problems are on show. */
    read,
    /** Shows the server's error beside the field that it names, or that `field` names. */
    refuse: (error, field = error.field) => setErrors({ [field in values ? field : 'form']: error.message }),
  };
}
