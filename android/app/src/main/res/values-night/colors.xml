<resources>
    <color name="page_background">#12171F</color>
    <color name="primary">#96D467</color>
</resources>
