{# Mail clients drop most style sheets, so light colors are inline. The classes select the dark colors in layout.html. #}
{% macro title(text) %}
<h1 class="text" style="margin:0;font-size:22px;line-height:28px;font-weight:700;color:#0F172A">{{ text }}</h1>
{% endmacro %}

{% macro paragraph() %}
<p class="secondary" style="margin:12px 0 0;font-size:15px;line-height:22px;color:#52617A">{{ caller() }}</p>
{% endmacro %}

{% macro inset(margin_top=20) %}
<div class="inset text" style="margin:{{ margin_top }}px 0 0;padding:14px 16px;border-radius:12px;background:#F1F5F9;font-size:15px;line-height:22px;color:#0F172A">{{ caller() }}</div>
{% endmacro %}
