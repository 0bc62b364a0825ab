import {CardList} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';

interface FileHeaderProps {
  icon: IconName;
  name: string;
  description: string;
}

export function FileHeader({icon, name, description}: FileHeaderProps) {
  return (
    <CardList>
      <ListRow
        title={description}
        titleWeight="semibold"
        subtitle={name}
        leading={<IconBadge name={icon} />}
      />
    </CardList>
  );
}
