/** One of several named values, as a dialog or a row of segments offers it. */
export interface ChoiceProps<Value extends string> {
    title: string;
    /** The values on offer, in order, each with its label. */
    labels: Partial<Record<Value, string>>;
    value: Value;
    onChange: (value: Value) => void;
}

export function optionsOf<Value extends string>(labels: ChoiceProps<Value>['labels']): [Value, string][] {
    return Object.entries(labels) as [Value, string][];
}
