import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { RadioField } from '@/components/form/ChoiceFields';
import { DateField, InstantField } from '@/components/form/DateField';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { POST_KIND_LABELS } from '@/constants/newsLabels';
import { useSavePost, type ImageChange } from '@/hooks/news/usePosts';
import { useApiForm } from '@/hooks/useApiForm';
import type { Post } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { createRequiredSchema, optionalTextSchema } from '@/utils/fieldSchemas';
import { toOptions } from '@/utils/options';
import { MarkdownText } from './MarkdownText';
import { PostImagePicker } from './PostImagePicker';

const schema = z.object({
  kind: z.enum(['news', 'blog', 'offer']),
  title: createRequiredSchema('Enter a title'),
  summary: createRequiredSchema('Enter a one-line summary'),
  body: createRequiredSchema('Write the post'),
  publishedAt: optionalTextSchema,
  offerEndDate: optionalTextSchema,
  // Makes a new image count as an unsaved change.
  hasImageChanged: z.boolean(),
});

export function PostForm({ post }: { post?: Post }): ReactNode {
  const savePost = useSavePost(post?.id);
  const [imageChange, setImageChange] = useState<ImageChange>();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const form = useApiForm({
    schema,
    defaultValues: {
      kind: post?.kind ?? 'news',
      title: post?.title ?? '',
      summary: post?.summary ?? '',
      body: post?.body ?? '',
      publishedAt: post?.publishedAt ?? '',
      offerEndDate: post?.offerEndDate ?? '',
      hasImageChanged: false,
    },
    async onSubmit({ hasImageChanged, ...input }) {
      await savePost(input, imageChange);
      showToast('Post saved');
      goBack();
    },
  });
  const { control } = form;
  const isOffer = useWatch({ control, name: 'kind' }) === 'offer';

  function changeImage(change: ImageChange): void {
    setImageChange(change);
    form.setValue('hasImageChanged', true, { shouldDirty: true });
  }

  return (
    <FormBody form={form} submitLabel="Save post">
      <RadioField
        control={control}
        name="kind"
        label="Kind"
        options={toOptions(POST_KIND_LABELS)}
        hint={
          isOffer ? 'When it is published, students who asked for offers are notified.' : undefined
        }
      />
      <TextField control={control} name="title" label="Title" />
      <TextField
        control={control}
        name="summary"
        label="Summary"
        multiline
        submitBehavior="blurAndSubmit"
        className="min-h-20"
        hint="One sentence for lists and notifications."
      />
      <View className="gap-2">
        <TextField
          control={control}
          name="body"
          label="Text"
          multiline
          className="min-h-48"
          hint="Format with **bold**, ## Heading, - list item and [link](https://…)."
        />
        <Button
          label="Preview text"
          icon={Eye}
          variant="secondary"
          isCompact
          onPress={() => setIsPreviewOpen(true)}
        />
      </View>
      <PostImagePicker
        savedPath={post?.imagePath ?? null}
        change={imageChange}
        onChange={changeImage}
      />
      <InstantField
        control={control}
        name="publishedAt"
        label="Publish"
        hint="Leave empty to publish now."
        isClearable
      />
      {isOffer && (
        <DateField
          control={control}
          name="offerEndDate"
          label="Last day of the offer (optional)"
          isClearable
        />
      )}
      {isPreviewOpen && (
        <Sheet title="Preview" onClose={() => setIsPreviewOpen(false)}>
          <MarkdownText source={form.getValues('body')} />
        </Sheet>
      )}
    </FormBody>
  );
}
