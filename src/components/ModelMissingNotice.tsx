import { useNavigation } from '@react-navigation/native';
import { getText } from '../i18n/text';
import { Notice } from './Notice';

interface ModelMissingNoticeProps {
  message: string;
}

export function ModelMissingNotice({
  message,
}: ModelMissingNoticeProps): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <Notice
      tone="info"
      icon="download"
      message={message}
      action={{
        label: getText('models.open'),
        onPress: () => navigation.navigate('ModelSetup'),
      }}
    />
  );
}
