/** Builds a library's object from the fields that a test needs. Those fields are checked against its type. */
export function fromPartial<Value>(fields: Partial<Value>): Value {
  return fields as Value;
}
