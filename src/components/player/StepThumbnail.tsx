import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useThumbnail } from '@/hooks/useThumbnail';
import type { ThumbnailSource } from '@/services/thumbnails';
import { Glyph } from '../ui/Glyph';
import { useLook } from '../ui/look';

interface Props {
    step: ThumbnailSource;
    style?: StyleProp<ViewStyle>;
}

/** A step's whole picture with its markup. The row around it carries the name. */
export function StepThumbnail({ step, style }: Props): ReactNode {
    const { tw } = useLook();
    const uri = useThumbnail(step);
    return (
        <View aria-hidden style={[tw`items-center justify-center`, style]}>
            {uri === null && <Glyph name="image-outline" tone="muted" />}
            {uri ? (
                <Image
                    testID="thumbnail"
                    source={{ uri }}
                    recyclingKey={uri}
                    accessibilityLabel=""
                    contentFit="contain"
                    // A copy on disk would outlive a later redaction.
                    cachePolicy="memory"
                    style={tw`absolute inset-0`}
                />
            ) : null}
        </View>
    );
}
