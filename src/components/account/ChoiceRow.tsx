import { useState, type ReactElement } from 'react';

import { ListRow, OptionGroup, OptionRow, Sheet, type IconName } from '../ui';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A settings row that opens its options in a sheet. */
export function ChoiceRow<Value extends string | number>({
  title,
  icon,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        tone="self"
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <OptionGroup label={title}>
          {options.map((option) => (
            <OptionRow
              key={option.value}
              title={option.label}
              isSelected={option === selectedOption}
              onPress={() => {
                onChange(option.value);
                setIsOpen(false);
              }}
            />
          ))}
        </OptionGroup>
      </Sheet>
    </>
  );
}
