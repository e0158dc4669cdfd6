import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FORMATS, SECONDS_PER_SLIDE, type ExportOptions } from '@/core/export/job';
import type { ExportFormat } from '@/core/guide/limits';
import { IconButton } from '../ui/IconButton';
import { useLook } from '../ui/look';
import { Row, SwitchRow } from '../ui/Row';
import { Words } from '../ui/Words';

interface Props {
    format: ExportFormat;
    value: ExportOptions;
    onChange: (options: ExportOptions) => void;
}

export function ExportOptionRows({ format, value, onChange }: Props): ReactNode {
    const { tw } = useLook();
    const seconds = value.secondsPerSlide;
    const stepper = (
        <View style={tw`flex-row items-center`}>
            <IconButton
                disc
                label="Fewer seconds"
                icon="remove"
                disabled={seconds <= SECONDS_PER_SLIDE.least}
                onPress={() => onChange({ ...value, secondsPerSlide: seconds - 1 })}
            />
            <Words aria-live="polite" variant="strong" style={tw`min-w-10 text-center`}>
                {seconds}
            </Words>
            <IconButton
                disc
                label="More seconds"
                icon="add"
                disabled={seconds >= SECONDS_PER_SLIDE.most}
                onPress={() => onChange({ ...value, secondsPerSlide: seconds + 1 })}
            />
        </View>
    );
    return (
        <>
            <SwitchRow
                label="Include captions"
                value={value.includeCaptions}
                onChange={(includeCaptions) => onChange({ ...value, includeCaptions })}
            />
            {FORMATS[format].isMovie && (
                <Row label="Seconds per slide" trailing={stepper} style={tw`py-1.5`} />
            )}
        </>
    );
}
