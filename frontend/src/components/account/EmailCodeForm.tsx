import { CODE_LENGTH, type CodeInput, EmailInput } from "@ggr/domain/accounts/inputs";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { requestCode } from "../../data/account/signIn";
import { Button } from "../shared/Button";
import { ErrorText } from "../shared/ErrorText";
import { FormField } from "../forms/FormField";
import { Column } from "../shared/Stack";
import { Text } from "../shared/Text";
import { CodeField } from "./CodeField";

interface Props {
  /** Rejects when the server refuses the code. */
  onCode: (input: CodeInput) => Promise<unknown>;
}

/** Has the player prove an address: first the address, then the code that was sent to it. */
export function EmailCodeForm({ onCode }: Props): ReactElement {
  const { t } = useTranslation("account", { keyPrefix: "code" });
  const form = useForm({ resolver: zodResolver(EmailInput), defaultValues: { email: "" } });
  const [sent, setSent] = useState<{ email: string; count: number } | null>(null);
  const [code, setCode] = useState("");
  const verify = useMutation({ mutationFn: onCode });
  const request = useMutation({
    mutationFn: requestCode,
    onSuccess(_, { email }) {
      setSent({ email, count: (sent?.count ?? 0) + 1 });
      setCode("");
      verify.reset();
    },
  });
  const send = form.handleSubmit((input) => request.mutate(input));

  if (!sent) {
    return (
      <Column gap={12}>
        <FormField
          control={form.control}
          name="email"
          label={t("email")}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={request.isPending ? undefined : () => void send()}
        />
        <ErrorText error={request.error} />
        <Button look="primary" label={t("send")} busy={request.isPending} onPress={send} />
      </Column>
    );
  }

  const { email, count } = sent;
  const check = (typed: string): void => {
    if (request.isError) request.reset();
    verify.mutate({ email, code: typed });
  };
  const type = (typed: string): void => {
    setCode(typed);
    if (typed.length === CODE_LENGTH && typed !== code) check(typed);
  };
  return (
    <Column gap={12}>
      <Text aria-live="polite">{t(count > 1 ? "sentAgain" : "sent", { email })}</Text>
      <CodeField key={count} label={t("label")} onChange={type} />
      <ErrorText error={request.error ?? verify.error} />
      <Button
        look="primary"
        label={t("verify")}
        busy={verify.isPending}
        disabled={code.length < CODE_LENGTH}
        onPress={() => check(code)}
      />
      <Button look="quiet" label={t("resend")} busy={request.isPending} onPress={send} />
      <Button look="quiet" label={t("otherAddress")} onPress={() => setSent(null)} />
    </Column>
  );
}
