import {useState} from 'react';

import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {type Option, OptionSheet} from '../../components/OptionSheet';

interface OptionRowProps<T> {
  icon: IconName;
  title: string;
  options: readonly Option<T>[];
  value: T;
  onSelect: (value: T) => void;
}

/** A row that shows the selected option, and opens a sheet of all options. */
export function OptionRow<T extends string>({
  icon,
  ...sheetProps
}: OptionRowProps<T>) {
  const [isOpen, setIsOpen] = useState(false);
  const {title, options, value} = sheetProps;

  return (
    <>
      <ListRow
        hasChevron
        title={title}
        value={options.find(option => option.value === value)?.label}
        leading={<Icon name={icon} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
